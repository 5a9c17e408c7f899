/** `app/areas/params.ts` fills this list. Mapped, as a navigator's types refuse an interface. */
export type ScreenParams = { [Name in ScreenName]: ReactNavigation.RootParamList[Name] };

export type ScreenName = keyof ReactNavigation.RootParamList;
