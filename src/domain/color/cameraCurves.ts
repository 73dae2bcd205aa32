/** `signal = gain * f(scale * linear + shift) + offset`, where `f` is the natural logarithm or a power. */
export interface CurveSegment {
  exponent: number | 'log';
  gain: number;
  scale: number;
  shift: number;
  offset: number;
}

/** Segments in ascending order, and the points at which each one hands over to the next. */
export interface CameraCurve {
  segments: CurveSegment[];
  cuts: { linear: number; signal: number }[];
}

function defineLinear(gain: number, offset: number): CurveSegment {
  return { exponent: 1, gain, scale: 1, shift: 0, offset };
}

function definePower(gain: number, shift: number, exponent: number): CurveSegment {
  return { exponent, gain, scale: 1, shift, offset: 0 };
}

/** Takes the constants as makers publish them, for a logarithm to `base`. */
function defineLog(base: number, gain: number, scale: number, shift: number, offset: number): CurveSegment {
  return { exponent: 'log', gain: gain / Math.log(base), scale, shift, offset };
}

function joinSegments(toe: CurveSegment, [linear, signal]: [number, number], body: CurveSegment): CameraCurve {
  return { segments: [toe, body], cuts: [{ linear, signal }] };
}

const MAX_CODE = 1023;
const S_LOG2_SCALE = 1 / 1.2716129032258063;
const S_LOG3_CUT_CODE = 171.2102946929;
const CANON_LOG2_SCALE = 87.09937546 / 0.9;
const CANON_LOG3_SCALE = 14.98325 / 0.9;
const LOG_C4_GAIN = 0.9071358748778103 / 14;
const LOG_C4_TOE_GAIN = 1 / 0.1135972086105891;
/** Brings HLG reference white, signal 0.75, to 1 (ITU-R BT.2408). */
const HLG_GAIN = 3.774118118465752;

function toLimitedRange(signal: number): number {
  return (64 + 876 * signal) / MAX_CODE;
}

export const CAMERA_CURVES = {
  appleLog: joinSegments(
    definePower(47.28711236, 0.05641088, 2),
    [0.01, 0.208555316],
    defineLog(2, 0.08550479, 1, 0.00964052, 0.69336945),
  ),
  miLog: joinSegments(
    definePower(18.10531998, 0.09023729, 2),
    [0.01974185, 0.218991291],
    defineLog(2, 0.09271529, 1, 0.01384578, 0.6729185),
  ),
  samsungLog: joinSegments(
    defineLog(10, -0.20942, -1, 0.016904, -0.24597),
    [0.01, 0.206561909],
    defineLog(10, 0.258984868, 1, 0.0003645, 0.720504856),
  ),
  sLog2: joinSegments(
    defineLinear((876 * 5 * S_LOG2_SCALE) / MAX_CODE, toLimitedRange(0.030001223)),
    [0, 0.088251292],
    defineLog(10, (876 * 0.432699) / MAX_CODE, S_LOG2_SCALE, 0.037584, toLimitedRange(0.646596)),
  ),
  sLog3: joinSegments(
    defineLinear((S_LOG3_CUT_CODE - 95) / 0.01125 / MAX_CODE, 95 / MAX_CODE),
    [0.01125, S_LOG3_CUT_CODE / MAX_CODE],
    defineLog(10, 261.5 / MAX_CODE, 1 / 0.19, 0.01 / 0.19, 420 / MAX_CODE),
  ),
  vLog: joinSegments(defineLinear(5.6, 0.125), [0.01, 0.181], defineLog(10, 0.241514, 1, 0.00873, 0.598206)),
  canonLog2: joinSegments(
    defineLog(10, -0.24136077, -CANON_LOG2_SCALE, 1, 0.092864125),
    [0, 0.092864125],
    defineLog(10, 0.24136077, CANON_LOG2_SCALE, 1, 0.092864125),
  ),
  canonLog3: {
    segments: [
      defineLog(10, -0.36726845, -CANON_LOG3_SCALE, 1, 0.12783901),
      defineLinear(1.9754798 / 0.9, 0.12512219),
      defineLog(10, 0.36726845, CANON_LOG3_SCALE, 1, 0.12240537),
    ],
    cuts: [
      { linear: -0.0126, signal: 0.097465473 },
      { linear: 0.0126, signal: 0.15277891 },
    ],
  },
  fLog: joinSegments(
    defineLinear(8.735631, 0.092864),
    [0.00089, 0.100537775],
    defineLog(10, 0.344676, 0.555556, 0.009468, 0.790453),
  ),
  fLog2: joinSegments(
    defineLinear(8.799461, 0.092864),
    [0.000889, 0.100686685],
    defineLog(10, 0.245281, 5.555556, 0.064829, 0.384316),
  ),
  nLog: joinSegments(
    definePower(650 / MAX_CODE, 0.0075, 1 / 3),
    [0.328, 452 / MAX_CODE],
    defineLog(Math.E, 150 / MAX_CODE, 1, 0, 619 / MAX_CODE),
  ),
  dLog: joinSegments(defineLinear(6.025, 0.0929), [0.0078, 0.14], defineLog(10, 0.256663, 0.9892, 0.0108, 0.584555)),
  logc3Ei800: joinSegments(
    defineLinear(5.367655, 0.092809),
    [0.010591, 0.149657834],
    defineLog(10, 0.24719, 5.555556, 0.052272, 0.385537),
  ),
  logc4: joinSegments(
    defineLinear(LOG_C4_TOE_GAIN, 0.018056996 * LOG_C4_TOE_GAIN),
    [-0.018056996, 0],
    defineLog(2, LOG_C4_GAIN, 2231.826309068, 64, 0.092864125 - 6 * LOG_C4_GAIN),
  ),
  blackmagicFilmGen5: joinSegments(
    defineLinear(8.283605932, 0.092465753),
    [0.005, 0.133883783],
    defineLog(Math.E, 0.086928761, 1, 0.005494072, 0.530013339),
  ),
  log3g10: joinSegments(
    defineLinear(15.1927, 0.151927),
    [-0.01, 0],
    defineLog(10, 0.224282, 155.975327, 2.55975327, 0),
  ),
  protune: { segments: [defineLog(113, 1, 112, 1, 0)], cuts: [] },
  hlg: joinSegments(
    definePower(Math.sqrt(3 / HLG_GAIN), 0, 0.5),
    [HLG_GAIN / 12, 0.5],
    defineLog(Math.E, 0.17883277, 12 / HLG_GAIN, -0.28466892, 0.55991073),
  ),
} satisfies Record<string, CameraCurve>;

export type CameraCurveId = keyof typeof CAMERA_CURVES;
