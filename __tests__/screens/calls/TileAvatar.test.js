import {fireEventAsync, screen} from '@testing-library/react-native';
import TileAvatar from '../../../src/components/calls/TileAvatar';
import UserAvatar from '../../../src/components/common/UserAvatar';
import {renderScreen} from '../../support/renderScreen';

const Tile = () => <TileAvatar userId="maya" maxSize={96} />;

test.each([
  {height: 300, expectedSize: 96},
  {height: 60, expectedSize: 52},
  {height: 30, expectedSize: undefined},
])(
  'has the size $expectedSize in a free height of $height',
  async ({height, expectedSize}) => {
    await renderScreen(Tile);
    const [area] = screen.UNSAFE_getByType(TileAvatar).children;

    await fireEventAsync(area, 'layout', {
      nativeEvent: {layout: {height}},
    });

    expect(screen.UNSAFE_queryByType(UserAvatar)?.props.size).toBe(
      expectedSize,
    );
  },
);
