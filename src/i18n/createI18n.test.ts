import { afterEach, describe, expect, it, vi } from "vitest";

import { createI18n } from "./createI18n";
import { en } from "./en";
import { ja } from "./ja";

function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** `count` is excluded because a plural form may spell the number out. */
function getPlaceholdersByKey(strings) {
  return new Map(flattenStrings(strings).map(([key, text]) => [key, new Set(text.match(/\{\{(?!count\}).*?\}\}/g))]));
}

afterEach(() => vi.unstubAllGlobals());

describe("interpolation", () => {
  it.each(["<b>R&D</b> 'a/b'", "$t(common.save)", "{{value}}", "{{label}}", "$& $1 $$"])("keeps %s as text", (text) => {
    const label = createI18n("en").t("common.labeledValue", { label: text, value: "last" });

    expect(label).toBe(`${text}: last`);
  });

  it("has the same placeholders in both languages", () => {
    expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
  });
});

describe.each([
  ["with", Intl.PluralRules],
  ["without", undefined],
])("plurals %s Intl.PluralRules", (_availability, PluralRules) => {
  it.each([
    ["en", ["0 moves", "1 move", "2 moves"]],
    ["ja", ["0件", "1件", "2件"]],
  ])("formats the counts 0, 1 and 2 in %s", (language, expected) => {
    vi.stubGlobal("Intl", Object.create(Intl, { PluralRules: { value: PluralRules } }));
    const i18n = createI18n(language);
    i18n.addResources("en", "fixture", { moves_one: "{{count}} move", moves_other: "{{count}} moves" });
    i18n.addResources("ja", "fixture", { moves_one: "{{count}}件", moves_other: "{{count}}件" });

    const labels = [0, 1, 2].map((count) => i18n.t("fixture:moves", { count }));

    expect(labels).toEqual(expected);
  });
});
