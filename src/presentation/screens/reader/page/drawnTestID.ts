export const drawnTestID = (page: number) => `page-drawn-${page}`;
