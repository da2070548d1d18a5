// Tailwind generates only the class names that it finds written in full.
const BACKGROUND_CLASSES = { 1: "bg-mood-1", 2: "bg-mood-2", 3: "bg-mood-3", 4: "bg-mood-4", 5: "bg-mood-5" };

export const getMoodBackgroundClass = (mood) => BACKGROUND_CLASSES[mood] ?? "bg-mood-none";
