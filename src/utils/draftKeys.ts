export function getCaptionDraftKey(slideId: string): string {
  return `caption:${slideId}`;
}

export function getTagDraftKey(slideId: string): string {
  return `tag:${slideId}`;
}

export function getTitleDraftKey(showId: string): string {
  return `title:${showId}`;
}
