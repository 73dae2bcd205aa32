import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { AsShotKelvinContext, useKelvinFormat } from '../../src/editing/raw/useKelvinFormat';
import { runInWorkletRuntime } from './workletRuntime';

test('the kelvin readout runs on the UI runtime', () => {
  const wrapper = ({ children }) => createElement(AsShotKelvinContext, { value: 5000 }, children);
  const formatKelvin = renderHook(useKelvinFormat, { wrapper }).result.current;
  expect(runInWorkletRuntime(formatKelvin, 50)).toBe('6900 K');
});
