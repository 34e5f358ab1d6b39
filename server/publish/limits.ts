/** Each lies well above real use. The publisher's guide lists them. */
export const LIMITS = {
  lessonHours: 12,
  videoHours: 3,
  /** Files and folders in all. */
  entries: 100_000,
  folderDepth: 10,
  descriptionBytes: 20_000,
  timedWordsBytes: 20_000_000,
  chaptersBytes: 500_000,
  glossaryBytes: 64_000_000,
  glossaryRows: 50_000,
  termLength: 200,
  definitionLength: 20_000,
};

export const formatCount = (count: number): string => count.toLocaleString('en');
