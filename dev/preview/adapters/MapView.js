import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useColors} from '../../../src/hooks/common/useThemedStyles.js';

const METERS_PER_DEGREE = 111320;
// radiusM spans this many SVG units, in a view box from -110 to 110.
const RADIUS_UNITS = 100;
const SVG_STYLE = {position: 'absolute', cursor: 'grab', touchAction: 'none'};
const PIN_PATH = 'M0 0C-3-6-8-9-8-15a8 8 0 0 1 16 0C8-9 3-6 0 0Z';
const GRID_PATH = Array.from(
  {length: 41},
  (_, index) => `M${index * 25 - 500} -500v1000M-500 ${index * 25 - 500}h1000`,
).join('');

/** A stand-in for Google Maps that draws the pins to scale on a grid. */
const MapView = ({
  center,
  radiusM,
  circleRadiusM,
  pins = [],
  onPinPress,
  onCenterChange,
  style,
}) => {
  const colors = useColors();
  const [offset, setOffset] = useState({x: 0, y: 0});
  const isDraggingRef = useRef(false);
  const unitsPerLat = (METERS_PER_DEGREE * RADIUS_UNITS) / radiusM;
  const unitsPerLng = unitsPerLat * Math.cos((center.lat * Math.PI) / 180);

  const handlePointerMove = event => {
    if (event.buttons && onCenterChange) {
      const pixelsPerUnit = event.currentTarget.getScreenCTM().a;
      isDraggingRef.current = true;
      setOffset(({x, y}) => ({
        x: x + event.movementX / pixelsPerUnit,
        y: y + event.movementY / pixelsPerUnit,
      }));
    }
  };

  const handleDragEnd = () => {
    if (isDraggingRef.current) {
      isDraggingRef.current = false;
      setOffset({x: 0, y: 0});
      onCenterChange(
        {
          lat: center.lat + offset.y / unitsPerLat,
          lng: center.lng - offset.x / unitsPerLng,
        },
        radiusM,
      );
    }
  };

  const renderPin = ({id, lat, lng, label, color = colors.danger}) => (
    <g
      key={id}
      role={onPinPress ? 'button' : 'img'}
      aria-label={label}
      onClick={() => onPinPress?.(id)}
      transform={`translate(${(lng - center.lng) * unitsPerLng} ${(center.lat - lat) * unitsPerLat})`}>
      <path d={PIN_PATH} fill={color} stroke={colors.onFill} />
      <circle cy={-15} r={3} fill={colors.onFill} />
    </g>
  );

  return (
    <View style={[{backgroundColor: colors.surfaceVariant}, style]}>
      <svg
        role="group"
        aria-label="Map"
        width="100%"
        height="100%"
        viewBox="-110 -110 220 220"
        style={SVG_STYLE}
        onPointerMove={handlePointerMove}
        onPointerUp={handleDragEnd}
        onPointerLeave={handleDragEnd}>
        <g transform={`translate(${offset.x} ${offset.y})`}>
          <path d={GRID_PATH} stroke={colors.surface} strokeWidth={2} />
          <circle
            r={((circleRadiusM ?? 0) * RADIUS_UNITS) / radiusM}
            fill={colors.selection}
            fillOpacity={0.15}
            stroke={colors.selection}
          />
          {pins.map(renderPin)}
        </g>
      </svg>
    </View>
  );
};

export default MapView;
