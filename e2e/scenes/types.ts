import type { Content } from '../fixtures/content';
import type { Phone } from '../fixtures/Phone';

/** Brings a phone that has not been launched to one state, and resolves once it is on screen. */
export type Arrange = (phone: Phone, content: Content) => Promise<unknown>;

export interface Scene {
  /** Unique within the group, and part of the file name. */
  id: string;
  description: string;
  /** Whether the scene shows names or texts in a layout that no other such scene covers. */
  hasUserText?: boolean;
  arrange: Arrange;
}

export interface SceneGroup {
  id: string;
  title: string;
  scenes: Scene[];
}
