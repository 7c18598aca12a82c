export const RETRY_DELAY_MS = 1000;
export const MAX_ATTEMPT_COUNT = 3;
// An interrupted clip resumes slightly earlier, so that no word is split.
export const REWIND_MS = 500;

/**
 * Plays clips one at a time. An entry is `{clip, isRequested}`. Clips that the
 * user requested precede automatic ones, and only they follow the speed setting.
 */
export const createPlaybackQueue = ({
  player,
  getVolume,
  onChange,
  onProgress,
  onPlayed,
  onFailure,
}) => {
  let entries = [];
  let current = null;
  let requestedRate = 1;
  let retryTimer = null;
  let isHeld = false;

  const getRate = ({isRequested}) => (isRequested ? requestedRate : 1);

  const createEntry = (clip, isRequested) => ({
    clip,
    isRequested,
    positionMs: 0,
    failureCount: 0,
  });

  const setEntries = nextEntries => {
    entries = nextEntries;
    updatePlayback();
  };

  const handleResult = (entry, result) => {
    current = null;
    entry.failureCount += result === 'ended' ? 0 : 1;
    if (result !== 'ended' && entry.failureCount < MAX_ATTEMPT_COUNT) {
      retryTimer = setTimeout(updatePlayback, RETRY_DELAY_MS);
      return;
    }
    setEntries(entries.filter(other => other !== entry));
    (result === 'ended' ? onPlayed : onFailure)(entry.clip);
  };

  const startPlayback = entry => {
    const startMs = Math.max(0, entry.positionMs - REWIND_MS);
    const playback = player.playAudio({
      uri: entry.clip.audioUrl,
      rate: getRate(entry),
      volume: getVolume(entry.clip.channelId),
      startMs,
      onProgress: positionMs => {
        entry.positionMs = positionMs;
        onProgress(positionMs);
      },
    });
    current = {entry, playback};
    onProgress(startMs);
    playback.result.then(
      result => current?.playback === playback && handleResult(entry, result),
    );
  };

  const getPlayingEntry = () => (isHeld ? null : (entries[0] ?? null));

  const updatePlayback = () => {
    const entry = getPlayingEntry();
    clearTimeout(retryTimer);
    if (current && current.entry !== entry) {
      current.playback.stop();
      current = null;
    }
    if (entry && !current) {
      startPlayback(entry);
    }
    onChange(entry && {...entry.clip, isRequested: entry.isRequested});
  };

  return {
    isPlaying: () => getPlayingEntry() !== null,

    enqueueClip: clip => {
      if (!entries.some(entry => entry.clip.id === clip.id)) {
        setEntries([...entries, createEntry(clip, false)]);
      }
    },

    /** Plays clips now, instead of those that were requested before. */
    requestClips: clips =>
      setEntries([
        ...clips.map(clip => createEntry(clip, true)),
        ...entries.filter(
          ({clip, isRequested}) =>
            !isRequested && !clips.some(({id}) => id === clip.id),
        ),
      ]),

    removeEntries: shouldRemove => {
      if (entries.some(shouldRemove)) {
        setEntries(entries.filter(entry => !shouldRemove(entry)));
      }
    },

    /** A held queue is silent, and keeps its entries and their positions. */
    setHeld: nextIsHeld => {
      if (isHeld !== nextIsHeld) {
        isHeld = nextIsHeld;
        updatePlayback();
      }
    },

    /** Applies rate and the result of getVolume, also to the current clip. */
    applySettings: rate => {
      requestedRate = rate;
      current?.playback.setRate(getRate(current.entry));
      current?.playback.setVolume(getVolume(current.entry.clip.channelId));
    },
  };
};
