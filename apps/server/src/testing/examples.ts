/** The part of JSON Schema that the OpenAPI document uses. */
export interface Schema {
    type?: string | string[];
    format?: string;
    const?: unknown;
    enum?: unknown[];
    anyOf?: Schema[];
    oneOf?: Schema[];
    items?: Schema;
    minimum?: number;
    properties?: Record<string, Schema>;
}

export interface Operation {
    parameters?: { name: string; in: string; schema: Schema }[];
    requestBody?: { content: Record<string, { schema: Schema }> };
}

/** A value with every field filled in. `known` has those that a schema cannot tell. */
export function exampleOf(
    schema: Schema,
    known: Record<string, unknown>,
): unknown {
    const choices = (schema.anyOf ?? schema.oneOf)?.filter(
        ({ type }) => type !== 'null',
    );
    if (choices) return exampleOf(choices.at(-1)!, known);
    if (schema.const !== undefined) return schema.const;
    if (schema.enum) return schema.enum[0];
    switch ([schema.type].flat()[0]) {
        case 'object':
            return Object.fromEntries(
                Object.entries(schema.properties ?? {}).map(([name, field]) => [
                    name,
                    name in known ? known[name] : exampleOf(field, known),
                ]),
            );
        case 'array':
            return [exampleOf(schema.items ?? {}, known)];
        case 'boolean':
            return false;
        case 'integer':
        case 'number':
            return Math.max(1, schema.minimum ?? 1);
        default:
            return known[`format ${schema.format}`] ?? 'some text';
    }
}

export type Path = string[];

/** The path of every value inside `value`, containers included. */
export function pathsIn(value: unknown): Path[] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
    ]);
}

export function replaced<Value>(
    value: Value,
    [key, ...rest]: Path,
    by: unknown,
): Value {
    if (key === undefined) return by as Value;
    if (typeof value !== 'object' || value === null) return value;
    return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key as keyof Value], rest, by),
    }) as Value;
}
