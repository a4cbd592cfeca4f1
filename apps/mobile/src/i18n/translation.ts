type EnglishOnly<Key> = Key extends `${string}_one` ? Key : never;

/** The same keys as the English text. Chinese has no singular (`_one`) forms. */
export type Translation<English> = {
    [
        Key in keyof English as Exclude<Key, EnglishOnly<Key>>
    ]: English[Key] extends string ? string : Translation<English[Key]>;
};
