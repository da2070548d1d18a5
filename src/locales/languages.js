import dayjs from "dayjs";
import "dayjs/locale/de";
import "dayjs/locale/es";
import "dayjs/locale/fr";
import "dayjs/locale/lt";
import "dayjs/locale/pl";
import "dayjs/locale/pt-br";
import "dayjs/locale/ru";
import "dayjs/locale/tr";
import advancedFormat from "dayjs/plugin/advancedFormat";
import updateLocale from "dayjs/plugin/updateLocale";
import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import lt from "./lt.json";
import pl from "./pl.json";
import pt from "./pt.json";
import ru from "./ru.json";
import tr from "./tr.json";

// The Do token gives French its "1er".
dayjs.extend(advancedFormat);

// dayjs abbreviates Brazilian weekdays as ordinals, such as "2ª", which read as dates in a calendar.
dayjs.extend(updateLocale);
dayjs.updateLocale("pt-br", { weekdaysMin: ["D", "S", "T", "Q", "Q", "S", "S"] });

export const LANGUAGES = {
  en: { nativeName: "English", dayjsLocale: "en", translation: en },
  lt: { nativeName: "Lietuvių", dayjsLocale: "lt", translation: lt },
  ru: { nativeName: "Русский", dayjsLocale: "ru", translation: ru },
  pl: { nativeName: "Polski", dayjsLocale: "pl", translation: pl },
  es: { nativeName: "Español", dayjsLocale: "es", translation: es },
  fr: { nativeName: "Français", dayjsLocale: "fr", translation: fr },
  de: { nativeName: "Deutsch", dayjsLocale: "de", translation: de },
  pt: { nativeName: "Português", dayjsLocale: "pt-br", translation: pt },
  tr: { nativeName: "Türkçe", dayjsLocale: "tr", translation: tr },
};
