import { RangeQueue } from '@/domain/reading/rangeQueue';

/** The tab's one connection to the server, which page pictures and PDF ranges share. */
export const pdfReads = new RangeQueue();
