@font-face {
  font-family: Outfit-Regular;
  src: url(/fonts/Outfit-Regular.ttf);
}
@font-face {
  font-family: Outfit-Medium;
  src: url(/fonts/Outfit-Medium.ttf);
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url(/fonts/Outfit-SemiBold.ttf);
}
@font-face {
  font-family: Outfit-Bold;
  src: url(/fonts/Outfit-Bold.ttf);
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url(/fonts/Outfit-ExtraBold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}
