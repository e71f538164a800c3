export type Drive = object;
