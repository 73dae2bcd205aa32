import { useServices } from '../../context/services';
import { useObservableValue } from '../../context/useObservableValue';
import type { CameraSettings } from '../../domain/camera/cameraSettings';
import { saveCameraSettings } from '../../storage/cameraSettingsRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export function useCameraSettings(): [CameraSettings, (changes: Partial<CameraSettings>) => void] {
  const services = useServices();
  const { showError } = useDialogs();

  function changeSettings(changes: Partial<CameraSettings>) {
    const settings = { ...services.cameraSettings.getValue(), ...changes };
    services.cameraSettings.setValue(settings);
    saveCameraSettings(services, settings).catch(showError);
  }

  return [useObservableValue(services.cameraSettings), changeSettings];
}
