// What a phone's screen reader says for a slider. The slider's own `accessibilityIncrements` is no
// use here: Android parses each entry as an integer, and throws on "7.25".
export const sliderAccess = ({ label, valueText }) => ({
  accessibilityLabel: label,
  accessibilityValue: { text: valueText },
});
