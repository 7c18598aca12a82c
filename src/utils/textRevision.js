const getTrigrams = text => {
  const paddedText = ` ${text.trim().toLowerCase()} `;
  return Array.from({length: paddedText.length - 2}, (_, index) =>
    paddedText.slice(index, index + 3),
  );
};

/** Returns true if text keeps more than half of the trigrams of earlierText. */
export const isRevision = (text, earlierText) => {
  const trigrams = new Set(getTrigrams(text));
  const earlierTrigrams = getTrigrams(earlierText);
  const keptTrigrams = earlierTrigrams.filter(trigram => trigrams.has(trigram));
  return keptTrigrams.length > earlierTrigrams.length / 2;
};
