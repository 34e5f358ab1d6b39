import { executionAsyncResource } from 'node:async_hooks';

const kept: object[] = [];

/**
 * Node makes an object for each process.nextTick, several times a request. Once an idle server has
 * collected them all, V8 builds them by a far slower path for good. Holding one prevents that.
 */
export function keepNextTickFast(): void {
  process.nextTick(() => kept.push(executionAsyncResource()));
}
