import type { Message } from '@/locales/message';

export type ParseResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: Message };
