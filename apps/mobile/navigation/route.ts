import type { ParseKeys } from 'i18next';
import type { FunctionComponent } from 'react';

/** What a stack screen receives. */
export interface WithParams<Params> {
  route: { params: Params };
}

export interface StackRoute<Params> {
  /** The page's address under /app/, with `:name` for each parameter. */
  path: string;
  title: ParseKeys;
  screen: FunctionComponent<WithParams<Params>>;
  /** For a screen that draws its own way back, such as one with a hero picture. */
  hasOwnHeader?: boolean;
  /** For a screen that leads to others of its kind, each of which Back should return to. */
  isOnePerId?: boolean;
}

export type StackRoutes<ParamList> = { [Name in keyof ParamList]: StackRoute<ParamList[Name]> };
