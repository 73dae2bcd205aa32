import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import type { Asset } from '../../domain/asset';
import { NEUTRAL_EDIT_STACK, type Clip } from '../../domain/editStack/editStack';
import { templateFileSchema, type Template } from '../../domain/editStack/template';
import type { TextLayer } from '../../domain/editStack/textLayer';
import type { Project } from '../../domain/project';
import { describeComposition } from '../../domain/projectComposition';
import { fillSlots } from '../../domain/template/slotEditing';
import { createTemplateComposition } from '../../domain/template/templateComposition';
import { createProject } from '../../storage/projectRepository';
import type { AppServices } from '../AppServices';

export async function loadTemplate(
  { assetStore }: AppServices,
  templateId: string,
): Promise<{ template: Template; layers: TextLayer[] }> {
  const json = strFromU8(new Uint8Array(await assetStore.readBytes(templateId)));
  const { captions, ...template } = v.parse(templateFileSchema, JSON.parse(json));
  return { template, layers: captions };
}

export async function createTemplateProject(
  services: AppServices,
  { id, name }: Pick<Asset, 'id' | 'name'>,
  pickedClips: Clip[],
): Promise<Project> {
  const { template, layers } = await loadTemplate(services, id);
  const editStack = {
    ...NEUTRAL_EDIT_STACK,
    template,
    layers,
    clips: fillSlots([], 0, pickedClips, template.slots.length),
  };
  const source = describeComposition(createTemplateComposition(editStack));
  return createProject(services, { ...source, name, folderId: null, type: 'template', metadata: {} }, editStack);
}
