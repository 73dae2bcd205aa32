import type { CameraController, CameraDevice } from 'react-native-vision-camera';
import type { PlatformCamera2 } from '../../../modules/camera-extras/src/PlatformCamera2.nitro';
import type { DialRanges, ValueRange } from '../../domain/camera/capabilities';
import { FOCUS_RANGE, KELVIN_RANGE } from '../../domain/camera/dials';
import { getSensorWhiteBalance } from '../../domain/camera/sensorWhiteBalance';
import { clamp } from '../../domain/math';
import type { SensorControls } from '../../services/Camera';

/** VisionCamera truncates a duration to this unit after its range check, and AVFoundation raises below the minimum. */
const DURATION_UNIT_SECONDS = 1e-6;

export interface ManualControls {
  dialRanges: DialRanges;
  applyControls(controls: SensorControls): Promise<void>;
}

function getBiasRange(device: CameraDevice, stepEv: number): ValueRange | undefined {
  if (!device.supportsExposureBias) return undefined;
  return { min: device.minExposureBias * stepEv, max: device.maxExposureBias * stepEv };
}

function lockWhiteBalance(controller: CameraController, kelvin: number): Promise<void> {
  const gains = controller.convertWhiteBalanceTemperatureAndTintValues({ temperature: kelvin, tint: 0 });
  const limitGain = (gain: number) => clamp(gain, 1, controller.device.maxWhiteBalanceGain);
  return controller.setWhiteBalanceLocked({
    redGain: limitGain(gains.redGain),
    greenGain: limitGain(gains.greenGain),
    blueGain: limitGain(gains.blueGain),
  });
}

export function createIosControls(controller: CameraController): ManualControls {
  const { device } = controller;
  let previous: SensorControls | undefined;
  return {
    dialRanges: {
      ...(device.supportsExposureLocking && {
        iso: { min: controller.minISO, max: controller.maxISO },
        exposureSeconds: {
          min: controller.minExposureDuration + DURATION_UNIT_SECONDS,
          max: controller.maxExposureDuration,
        },
      }),
      kelvin: device.supportsWhiteBalanceLocking ? KELVIN_RANGE : undefined,
      focus: device.supportsFocusLocking ? FOCUS_RANGE : undefined,
      exposureBias: getBiasRange(device, 1),
    },
    async applyControls(controls) {
      const { exposure, kelvin, focus, exposureBias = 0 } = controls;
      // Only `resetFocus` unlocks, and it unlocks everything. A device also keeps the locks of an earlier session.
      const hasReleasedLock = (['exposure', 'kelvin', 'focus'] as const).some(
        (name) => !previous || (previous[name] !== undefined && controls[name] === undefined),
      );
      previous = controls;
      // The controller's queue runs these in order.
      await Promise.all([
        hasReleasedLock && controller.resetFocus(),
        exposure && controller.setExposureLocked(exposure.exposureSeconds, exposure.iso),
        kelvin !== undefined && lockWhiteBalance(controller, kelvin),
        focus !== undefined && controller.setFocusLocked(focus),
        device.supportsExposureBias && controller.setExposureBias(exposureBias),
      ]);
    },
  };
}

export function createAndroidControls(controller: CameraController, camera2: PlatformCamera2): ManualControls {
  const { device } = controller;
  const { iso, exposureSeconds, maxFocusDiopters, exposureBiasStep, colorMatrix, forwardMatrix } =
    camera2.getSensorInfo(controller);
  const hasColorMatrices = colorMatrix !== undefined && forwardMatrix !== undefined;
  return {
    dialRanges: {
      iso,
      exposureSeconds,
      kelvin: hasColorMatrices ? KELVIN_RANGE : undefined,
      focus: maxFocusDiopters ? FOCUS_RANGE : undefined,
      exposureBias: getBiasRange(device, exposureBiasStep),
    },
    async applyControls({ exposure, kelvin, focus, exposureBias = 0 }) {
      camera2.setSensorRequest(controller, {
        ...exposure,
        ...(kelvin !== undefined && hasColorMatrices && getSensorWhiteBalance(kelvin, colorMatrix, forwardMatrix)),
        focusDiopters: focus !== undefined && maxFocusDiopters ? (1 - focus) * maxFocusDiopters : undefined,
      });
      if (device.supportsExposureBias && !exposure) {
        await controller.setExposureBias(Math.round(exposureBias / exposureBiasStep));
      }
    },
  };
}
