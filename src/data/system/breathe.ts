export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve, 0));
