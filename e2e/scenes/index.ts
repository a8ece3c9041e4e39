import { authScenes } from './auth';
import { boardScenes } from './board';
import { caseStatusScenes } from './caseStatus';
import { complaintScenes } from './complaint';
import { energyScenes } from './energy';
import { homeScenes } from './home';
import { linkingScenes, serverPageScenes } from './linking';
import { replyScenes } from './reply';
import { settingsScenes } from './settings';
import { trialScenes } from './trial';
import type { Scene, SceneGroup } from './types';
import { verdictScenes } from './verdict';

/** Every screen and state. It drives the screenshots, docs/screens.md and the accessibility test. */
export const SCENE_GROUPS = [
  authScenes,
  homeScenes,
  linkingScenes,
  complaintScenes,
  replyScenes,
  trialScenes,
  caseStatusScenes,
  verdictScenes,
  energyScenes,
  boardScenes,
  settingsScenes,
  serverPageScenes,
];

export const getSceneName = (group: SceneGroup, scene: Scene): string => `${group.id}-${scene.id}`;

export const SCENES = SCENE_GROUPS.flatMap((group) =>
  group.scenes.map((scene) => ({ ...scene, name: getSceneName(group, scene) })),
);
