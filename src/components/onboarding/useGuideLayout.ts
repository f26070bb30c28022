import { useLayout } from "../../hooks/useLayout";

const MIN_HEIGHT_FOR_PINNED_CONTROLS = 520;
const MIN_HEIGHT_FOR_ILLUSTRATION_FIRST = 740;

interface GuideLayout {
  /** False when the header and the buttons would leave too little height for a card, and so scroll with it. */
  hasPinnedControls: boolean;
  /** True when the cards are in a centered panel, with the text beside the illustration. */
  isPanel: boolean;
  /** True when a title below the illustration would be outside the viewport. */
  isTextFirst: boolean;
}

export function useGuideLayout(): GuideLayout {
  const { height, isWide, isLargeText } = useLayout();
  const hasPinnedControls = !isLargeText && height >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  return {
    hasPinnedControls,
    isPanel: isWide && hasPinnedControls,
    isTextFirst: isLargeText || height < MIN_HEIGHT_FOR_ILLUSTRATION_FIRST,
  };
}
