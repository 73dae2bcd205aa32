import { createBrowserServices } from '../../dev/standIns/createBrowserServices';
import { addFileInput } from '../../dev/standIns/fileTransfer';
import { openAppServices } from '../../src/jobs/AppServices';
import { importMedia } from '../../src/jobs/importMedia';
import { matchSet } from '../../src/jobs/matchSet';
import { getStoredProject } from '../../src/storage/projectRepository';

const getReferenceFile = addFileInput('reference');
const getInputFile = addFileInput('input');

openAppServices(createBrowserServices()).then((services) => {
  globalThis.matchInput = async () => {
    const reference = await importMedia(services, getReferenceFile());
    const { id } = await importMedia(services, getInputFile());
    await matchSet(services, reference.id, [id]);
    return (await getStoredProject(services, id)).history.present;
  };
});
