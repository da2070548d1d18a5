import { useSelector } from "react-redux";
import { selectLocale } from "@/store/settingsSlice";
import { useListTagsQuery } from "@/store/tagsApi";

/** Queries every tag, in the alphabetical order of the app's language. */
export const useTagsQuery = () => useListTagsQuery(useSelector(selectLocale));
