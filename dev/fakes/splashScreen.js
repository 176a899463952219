export function createFakeSplashScreen() {
  let isVisible = true;

  return {
    service: {
      async hide() {
        isVisible = false;
      },
    },
    controls: { isSplashScreenVisible: () => isVisible },
    resetProcessState() {
      isVisible = true;
    },
  };
}
