import type { ComponentType } from 'react';
import * as screens from './later';

export const screen = (name: keyof typeof screens): ComponentType => screens[name];
