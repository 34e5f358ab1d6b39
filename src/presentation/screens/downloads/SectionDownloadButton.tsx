export function SectionDownloadButton(_: { sectionId: string }) {
  return null;
}
