export type Option<T extends string = string> = { value: T; label: string; description?: string };
