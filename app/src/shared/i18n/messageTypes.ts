type RussianPlural = Record<'one' | 'few' | 'many', string>;
type EnglishPlural = Record<'one' | 'other', string>;

/** Both languages stand side by side, so neither can be missing. Placeholders are `%{name}`. */
type Message = [ru: string, en: string] | [ru: RussianPlural, en: EnglishPlural];

export type Messages = Record<string, Message>;
