/** A text column that holds `Value` as JSON. */
export type Json<Value> = string & { readonly holds: Value };

export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(json: Json<Value>) => JSON.parse(json) as Value;

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
