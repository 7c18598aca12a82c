const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

export const hasRightToLeftText = text => RIGHT_TO_LEFT_PATTERN.test(text);

/**
 * Returns name for use inside an English sentence. Unmarked, a right-to-left name
 * reverses the sentence that it starts, and moves a number that follows it.
 */
export const embedName = name =>
  hasRightToLeftText(name)
    ? `${LEFT_TO_RIGHT_MARK}${name}${LEFT_TO_RIGHT_MARK}`
    : name;
