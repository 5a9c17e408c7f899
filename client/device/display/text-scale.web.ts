const USUAL_REM_PX = 16;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;

export function useTextScale(): number {
  return scale;
}
