import { LANGUAGES } from "@/locales/languages";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(group, keyPrefix = "") {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === "string" ? [[keyPrefix + name, value]] : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the texts of `locale` by dotted key, such as "common.dayCount_one". */
export const getTexts = (locale) => Object.fromEntries(flattenEntries(LANGUAGES[locale].translation));

export const isPluralKey = (key) => PLURAL_SUFFIX_PATTERN.test(key);

export const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, "");
