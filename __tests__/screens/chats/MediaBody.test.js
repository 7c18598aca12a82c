import {screen} from '@testing-library/react-native';
import MediaBody from '../../../src/components/chats/MediaBody';
import {renderScreen} from '../../support/renderScreen';

const FILE = {name: 'image.jpeg', contentType: 'image/jpeg', sizeBytes: 1000};

test.each(['image', 'video'])(
  'labels the hidden %s thumbnail of a request',
  async kind => {
    await renderScreen(() => (
      <MediaBody
        message={{id: 'first', senderId: 'maya', sentAt: 0}}
        content={{
          kind,
          files: [FILE, FILE],
          width: 3,
          height: 2,
          durationMs: 0,
        }}
        isRequest
      />
    ));

    expect(screen.getByText('Tap to view')).toBeOnTheScreen();
  },
);
