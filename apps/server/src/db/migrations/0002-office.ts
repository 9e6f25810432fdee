import type { Builder } from './builder';

export async function office(_builder: Builder): Promise<void> {}
