import { types } from 'node:util';
import vm from 'node:vm';
import { Skia } from '@shopify/react-native-skia';

function isHostObject(value) {
  return value === Skia || '__typename__' in value || ArrayBuffer.isView(value) || types.isArrayBuffer(value);
}

/** Copies `value` into `context` as react-native-worklets would, and throws for what a phone could not call or send. */
function transferValue(value, context, path, worklets) {
  if (typeof value === 'function') {
    if (!value.__workletHash) throw new Error(`${path} is not a worklet`);
    if (!worklets.has(value)) {
      const scope = { __closure: transferValue(value.__closure, context, path, worklets) };
      scope._recur = vm.runInContext(`(${value.__initData.code})`, context).bind(scope);
      worklets.set(value, scope._recur);
    }
    return worklets.get(value);
  }
  if (value === null || typeof value !== 'object' || isHostObject(value)) return value;
  if (Array.isArray(value))
    return value.map((item, index) => transferValue(item, context, `${path}[${index}]`, worklets));
  if (Object.getPrototypeOf(value) !== Object.prototype)
    throw new Error(`${path} is a ${value.constructor.name}, which cannot be serialized`);
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, transferValue(item, context, `${path}.${key}`, worklets)]),
  );
}

/** Runs `worklet` from its serialized code and closure in a new JavaScript context, as a phone's other runtimes do. */
export function runInWorkletRuntime(worklet, ...args) {
  const context = vm.createContext();
  const worklets = new Map();
  return transferValue(
    worklet,
    context,
    worklet.name,
    worklets,
  )(...transferValue(args, context, 'arguments', worklets));
}
