// Each function runs in the page and returns a description of every element at fault.

export const findSmallTouchTargets = () =>
  [
    ...document.querySelectorAll(
      'input, [role="button"], [role="tab"], [role="radio"], [role="switch"]',
    ),
  ]
    .filter(element => {
      const { width, height } = element.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 44;
    })
    .map(element => element.ariaLabel ?? element.textContent);

/** Text that is cut off by its own box or by a side of the window. A horizontal list may overflow. */
export const findClippedText = () => {
  const isInHorizontalList = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalList(element.parentElement));
  return [...document.querySelectorAll('div[dir="auto"], [role="heading"]')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return (
        width > 0 &&
        (element.scrollWidth > element.clientWidth + 2 ||
          (isOutside && !isInHorizontalList(element)))
      );
    })
    .map(element => element.textContent);
};
