// Runs in the page. Gives the sweep access to the app without a test hook in src/.

/** Returns the exports of a module in Metro's development bundle. */
window.requireAppModule = (pathSuffix) => {
  const [moduleId] = [...window.__r.getModules()].find(([, { verboseName }]) =>
    verboseName.endsWith(pathSuffix),
  );
  return window.__r(moduleId);
};

/** Returns the props of the React Native component that rendered `element`. */
window.getNativeProps = (element) => {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = element[fiberKey];
  // react-native-web components are forwardRef objects, which have a `render` property.
  while (fiber && !fiber.type?.render) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
};
