const OWN_NUMBER =
  /^(?:الدرس|المجلس|الشريط|الحلقة|المحاضرة|اللقاء)\s+(?:رقم\s+)?\(?(?:[\d٠-٩]|ال(?:[أا]ول|حادي|ثا[نلم]|رابع|خامس|سا[دب]|تاسع|عاشر|عشر|ثلاث|[أا]ربع|خمس|ست[وي]|سبع|ثمان|تسع|مائ|مئ))/;

/** A title such as «الدرس 3» or «المجلس الثالث», beside which another number would confuse. */
export function hasOwnNumber(title: string): boolean {
  return OWN_NUMBER.test(title);
}
