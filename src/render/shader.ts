import { Skia, type SkCanvas, type SkRuntimeEffect, type SkShader } from '@shopify/react-native-skia';
import type { Size } from '../domain/geometry';
import { disposeAfterFrame, getRenderContext } from './renderContext';

/** A number is a `float`. An array is a `float2`, `float3`, `float4` or column-major `float3x3`, by its length. */
type UniformValue = number | readonly number[];

/** SkSL code with its inputs. Each key of `uniforms` and `children` is declared as a uniform of that name. */
export interface ShaderCode {
  uniforms?: Record<string, UniformValue>;
  children?: Record<string, SkShader>;
  /** SkSL constants and functions in dependency order. A repeated entry is included once. */
  definitions?: readonly string[];
}

const ARRAY_UNIFORM_TYPES: Record<number, string> = { 2: 'float2', 3: 'float3', 4: 'float4', 9: 'float3x3' };

function getEffect(source: string): SkRuntimeEffect {
  'worklet';
  const { effects } = getRenderContext();
  const cachedEffect = effects.get(source);
  if (cachedEffect) return cachedEffect;
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`SkSL compilation failed for source:\n${source}`);
  effects.set(source, effect);
  return effect;
}

/**
 * Returns a shader, valid for the current frame scope, that combines `parts` under `mainBody`: the statements of
 * `half4 main(float2 position)`. Each distinct source is compiled once per runtime.
 */
export function createShader(parts: readonly ShaderCode[], mainBody: string): SkShader {
  'worklet';
  const declarations: string[] = [];
  const uniformValues: UniformValue[] = [];
  const children: SkShader[] = [];
  // Hermes would hash every character of each entry of a Set.
  const definitions: string[] = [];
  for (const part of parts) {
    for (const [name, value] of Object.entries(part.uniforms ?? {})) {
      declarations.push(`uniform ${typeof value === 'number' ? 'float' : ARRAY_UNIFORM_TYPES[value.length]} ${name};`);
      uniformValues.push(value);
    }
    for (const [name, child] of Object.entries(part.children ?? {})) {
      declarations.push(`uniform shader ${name};`);
      children.push(child);
    }
    for (const definition of part.definitions ?? [])
      if (!definitions.includes(definition)) definitions.push(definition);
  }
  const source = [...declarations, ...definitions, `half4 main(float2 position) {\n${mainBody}\n}`].join('\n');
  return disposeAfterFrame(getEffect(source).makeShaderWithChildren(uniformValues.flat(), children));
}

/** Fills the canvas from its origin to `size` with `shader`. Call it inside a frame scope. */
export function drawShader(canvas: SkCanvas, shader: SkShader, { width, height }: Size): void {
  'worklet';
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
}
