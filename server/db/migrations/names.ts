import type { Tables } from '../tables/index';
import { MIGRATIONS } from './index';

/** In the order of creation, so each table comes after those that it refers to. */
export const TABLE_NAMES = Object.values(MIGRATIONS)
  .flat()
  .flatMap(
    (statement) => /^\s*create table "(\w+)"/.exec(statement)?.[1] ?? [],
  ) as (keyof Tables)[];
