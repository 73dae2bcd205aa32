import { runInWorkletRuntime } from './workletRuntime';

test('the check rejects a call to a function that is not a worklet', () => {
  const getOne = () => 1;
  function getTwo() {
    'worklet';
    return getOne() + 1;
  }
  expect(() => runInWorkletRuntime(getTwo)).toThrow('is not a worklet');
});

test('the check rejects a captured class instance', () => {
  const date = new Date();
  function getTime() {
    'worklet';
    return date.getTime();
  }
  expect(() => runInWorkletRuntime(getTime)).toThrow('cannot be serialized');
});
