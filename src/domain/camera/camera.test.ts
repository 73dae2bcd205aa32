import { invertMatrix } from '../color/matrix';
import { REC709_TO_XYZ } from '../color/srgb';
import { toSensorPoint } from './frameOrientation';
import { getSensorWhiteBalance } from './sensorWhiteBalance';
import { parseWebAddress } from './webAddress';

const SRGB_SENSOR_MATRIX = invertMatrix(REC709_TO_XYZ).flat();
const getGains = (kelvin) => getSensorWhiteBalance(kelvin, SRGB_SENSOR_MATRIX, REC709_TO_XYZ.flat()).colorGains;

test.each([
  ['https://example.com/a?b=c', 'https://example.com/a?b=c'],
  [' HTTP://EXAMPLE.COM\n', 'http://EXAMPLE.COM'],
  ['tel:5550100', null],
  ['WIFI:S:Studio;;', null],
  ['see https://example.com', null],
  ['https://', null],
])('the web address of %j is %j', (text, expectedUrl) => {
  expect(parseWebAddress(text)).toBe(expectedUrl);
});

test.each([
  [false, 0.9],
  [true, 0.1],
])('a tap on a rotated frame with mirroring %s maps to the sensor', (isMirrored, expectedY) => {
  const point = toSensorPoint({ x: 0.1, y: 0.3 }, { rotationDegrees: 90, isMirrored });
  expect(point).toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(expectedY) });
});

test('an sRGB sensor needs no gains at 6504 K', () => {
  expect(getGains(6504)).toEqual(Array(3).fill(expect.closeTo(1)));
});

test('tungsten light raises blue above green above red', () => {
  const [red, green, blue] = getGains(3000);
  expect(red).toBe(1);
  expect(green).toBeGreaterThan(1.5);
  expect(blue).toBeGreaterThan(green);
});
