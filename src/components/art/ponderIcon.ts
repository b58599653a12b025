const SHELL = 'M160 650C160 440 270 326 420 326S680 440 680 650Q420 720 160 650Z';

const LEG = `
  <path d="M216 680H330L326 780Q326 816 290 816H232Q194 816 200 778Z" fill="#C4E266"/>
  <path d="M216 680H330L327 752Q262 748 208 728Z" fill="#A9CF4F"/>
  <path d="M240 806v-6M270 806v-8M300 805v-6" stroke="#FFF3DC" stroke-width="20" stroke-linecap="round"/>`;

const EYE = `
  <ellipse cx="678" cy="410" rx="27" ry="34" fill="#3B2F2A"/>
  <circle cx="670" cy="397" r="10" fill="#FFF"/>
  <circle cx="688" cy="423" r="4.5" fill="#FFF"/>`;

/** Ponder, in the form of a Noto icon. The app's own icons are drawn from this too. */
export const ponderIcon = {
  width: 830,
  height: 830,
  body: `<defs><clipPath id="onShell"><path d="${SHELL}"/></clipPath></defs>
  <g transform="translate(-91 -131)">
    <ellipse cx="460" cy="806" rx="320" ry="34" fill="#1F5C38" opacity="0.22"/>
    <path d="M190 660Q140 690 104 672Q96 672 99 682Q126 740 210 722Z" fill="#A9CF4F"/>
    <path d="M318 690H414V762Q414 790 386 790H346Q318 790 318 762ZM596 660H680L706 756Q712 788 680 788H640Q616 788 612 764Z" fill="#93BD45"/>
    <path d="M590 560L660 470L790 520Q780 670 650 712Z" fill="#A9CF4F"/>
    <path d="M190 680H660Q630 756 420 756T190 680Z" fill="#F3DFAE"/>
    ${LEG}
    <g transform="translate(284 6)">${LEG}</g>
    <path d="${SHELL}" fill="#2B7549"/>
    <g clip-path="url(#onShell)" stroke-width="28" stroke-linejoin="round">
      <path d="M376 458H464L504 530L464 602H376L336 530Z" fill="#7CC457" stroke="#7CC457"/>
      <path d="M338 320H502L464 410H376ZM200 380L292 334L332 434L292 506L150 490ZM130 536L292 554L332 626L306 690H130Z" fill="#5BA847" stroke="#5BA847"/>
      <path d="M640 380L548 334L508 434L548 506L690 490ZM710 536L548 554L508 626L534 690H710ZM376 650H464L484 700H356Z" fill="#489746" stroke="#489746"/>
    </g>
    <path d="M232 458Q254 416 286 392" fill="none" stroke="#A5DA78" stroke-width="20" stroke-linecap="round"/>
    <g fill="none" stroke-linecap="round">
      <path d="M168 654Q420 730 672 654" stroke="#EBAC26" stroke-width="60"/>
      <path d="M166 646Q420 720 670 646" stroke="#FFD045" stroke-width="44"/>
    </g>
    <g transform="rotate(7 744 420)">
      <path d="M574 440C574 320 644 254 744 254S914 320 914 440C914 534 840 578 744 578S574 534 574 440Z" fill="#A9CF4F"/>
      <path d="M574 436C574 320 644 254 744 254C836 254 900 320 900 428C900 518 830 558 738 558S574 520 574 436Z" fill="#C4E266"/>
      <path d="M636 334Q660 298 704 288" fill="none" stroke="#E2F3A6" stroke-width="20" stroke-linecap="round"/>
      ${EYE}
      <g transform="translate(136 0)">${EYE}</g>
      <path d="M626 468h16M850 468h16" stroke="#F9A79A" stroke-width="42" stroke-linecap="round"/>
      <path d="M704 470Q746 482 788 470C784 530 708 530 704 470Z" fill="#7E3528" stroke="#7E3528" stroke-width="10" stroke-linejoin="round"/>
      <path d="M722 507Q746 488 770 507Q746 524 722 507Z" fill="#F58C86"/>
    </g>
  </g>`,
};
