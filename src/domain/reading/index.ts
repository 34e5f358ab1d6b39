import type { Foundation } from '../foundation';
import { ReadingService } from './readingService';

export function createReadingServices(deps: Foundation) {
  return { reading: new ReadingService(deps) };
}
