import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";

export function Dancers({ height }: { height: number }): ReactNode {
  return (
    <Svg width={height} height={height} viewBox="0 0 240 240" aria-hidden>
      <Path d="M51.7 124.1L36.5 173.2L51.5 178.8L72.3 131.9Z" fill="#182334" />
      <Circle cx="62" cy="128" r="11" fill="#182334" />
      <Circle cx="44" cy="176" r="8" fill="#182334" />
      <Path d="M36.8 172.4L15.7 221.9L24.3 226.1L51.2 179.6Z" fill="#182334" />
      <Circle cx="44" cy="176" r="8" fill="#182334" />
      <Circle cx="20" cy="224" r="4.8" fill="#182334" />
      <Path d="M17.6 222.3L7.4 230.5L10.6 235.5L22.4 229.7Z" fill="#182334" />
      <Circle cx="20" cy="226" r="4.4" fill="#182334" />
      <Circle cx="9" cy="233" r="3" fill="#182334" />
      <Path d="M59.8 132L80.4 177L95.6 171L80.2 124Z" fill="#182334" />
      <Circle cx="70" cy="128" r="11" fill="#182334" />
      <Circle cx="88" cy="174" r="8.2" fill="#182334" />
      <Path d="M79.9 172.8L75.1 226.3L84.9 227.7L96.1 175.2Z" fill="#182334" />
      <Circle cx="88" cy="174" r="8.2" fill="#182334" />
      <Circle cx="80" cy="227" r="5" fill="#182334" />
      <Path d="M79.1 235.5L94.5 236.7L95.5 231.3L80.9 226.5Z" fill="#182334" />
      <Circle cx="80" cy="231" r="4.6" fill="#182334" />
      <Circle cx="95" cy="234" r="2.8" fill="#182334" />
      <Path d="M46.5 68.4L24.1 91L29.9 97L53.5 75.6Z" fill="#8A4B2D" />
      <Circle cx="50" cy="72" r="5" fill="#8A4B2D" />
      <Circle cx="27" cy="94" r="4.2" fill="#8A4B2D" />
      <Path d="M23.7 96.6L42.5 119L47.5 115L30.3 91.4Z" fill="#8A4B2D" />
      <Circle cx="27" cy="94" r="4.2" fill="#8A4B2D" />
      <Circle cx="45" cy="117" r="3.2" fill="#8A4B2D" />
      <Path d="M46.2 65.9L30 82.8L38 91.2L55.8 76.1Z" fill="#fff" />
      <Circle cx="51" cy="71" r="7" fill="#fff" />
      <Circle cx="34" cy="87" r="5.8" fill="#fff" />
      <Path d="M85.4 69.6L105.9 49L100.1 43L78.6 62.4Z" fill="#8A4B2D" />
      <Circle cx="82" cy="66" r="5" fill="#8A4B2D" />
      <Circle cx="103" cy="46" r="4.2" fill="#8A4B2D" />
      <Path d="M106.8 47.7L119.9 15.3L114.1 12.7L99.2 44.3Z" fill="#8A4B2D" />
      <Circle cx="103" cy="46" r="4.2" fill="#8A4B2D" />
      <Circle cx="117" cy="14" r="3.2" fill="#8A4B2D" />
      <Path d="M84.8 73.1L100 57.2L92 48.8L75.2 62.9Z" fill="#fff" />
      <Circle cx="80" cy="68" r="7" fill="#fff" />
      <Circle cx="96" cy="53" r="5.8" fill="#fff" />
      <Path d="M71 64.6L72.6 48.6L63.4 47.4L61 63.4Z" fill="#8A4B2D" />
      <Circle cx="66" cy="64" r="5" fill="#8A4B2D" />
      <Circle cx="68" cy="48" r="4.6" fill="#8A4B2D" />
      <Path
        d="M47 67Q56 61 61 60L67 68L72 59Q80 60 86 68Q81 96 80 122Q66 127 52 121Q53 96 47 67Z"
        fill="#fff"
      />
      <Path d="M52 120Q66 125 80 121L81 132H51Z" fill="#182334" />
      <Ellipse
        cx="70"
        cy="42"
        rx="10.5"
        ry="12.5"
        fill="#8A4B2D"
        transform="rotate(8 70 42)"
      />
      <Path
        d="M59 45Q54 28 69 26Q83 25 81 36Q72 34 67 37Q66 44 62 49Z"
        fill="#182334"
      />
      <Path d="M138.1 138.6L132.3 183L143.7 185L153.9 141.4Z" fill="#B86A42" />
      <Circle cx="146" cy="140" r="8" fill="#B86A42" />
      <Circle cx="138" cy="184" r="5.8" fill="#B86A42" />
      <Path d="M132.2 184.7L140 224.4L146 223.6L143.8 183.3Z" fill="#B86A42" />
      <Circle cx="138" cy="184" r="5.8" fill="#B86A42" />
      <Circle cx="143" cy="224" r="3" fill="#B86A42" />
      <Path
        d="M140.6 223.6L132.4 233.4L135.6 236.6L145.4 228.4Z"
        fill="#D42A52"
      />
      <Circle cx="143" cy="226" r="3.4" fill="#D42A52" />
      <Circle cx="134" cy="235" r="2.2" fill="#D42A52" />
      <Path d="M143.4 227.2L145 236.1L147 235.9L146.6 226.8Z" fill="#D42A52" />
      <Circle cx="145" cy="227" r="1.6" fill="#D42A52" />
      <Circle cx="146" cy="236" r="1" fill="#D42A52" />
      <Path d="M152.5 142.7L170.5 186L181.5 182L167.5 137.3Z" fill="#B86A42" />
      <Circle cx="160" cy="140" r="8" fill="#B86A42" />
      <Circle cx="176" cy="184" r="5.8" fill="#B86A42" />
      <Path
        d="M171.5 187.6L200.7 219.9L205.3 216.1L180.5 180.4Z"
        fill="#B86A42"
      />
      <Circle cx="176" cy="184" r="5.8" fill="#B86A42" />
      <Circle cx="203" cy="218" r="3" fill="#B86A42" />
      <Path
        d="M200.9 221.4L208.2 233.8L211.8 232.2L207.1 218.6Z"
        fill="#D42A52"
      />
      <Circle cx="204" cy="220" r="3.4" fill="#D42A52" />
      <Circle cx="210" cy="233" r="2" fill="#D42A52" />
      <Path
        d="M158 38Q172 36 176 50Q180 62 196 60Q190 76 172 70Q158 66 152 52Z"
        fill="#182334"
      />
      <Path d="M144.2 72.1L130.3 44.5L123.7 47.5L135.8 75.9Z" fill="#B86A42" />
      <Circle cx="140" cy="74" r="4.6" fill="#B86A42" />
      <Circle cx="127" cy="46" r="3.6" fill="#B86A42" />
      <Path d="M130.5 45.3L122.7 12.4L117.3 13.6L123.5 46.7Z" fill="#B86A42" />
      <Circle cx="127" cy="46" r="3.6" fill="#B86A42" />
      <Circle cx="120" cy="13" r="2.8" fill="#B86A42" />
      <Path d="M160.9 81.1L186.3 93.2L189.7 86.8L165.1 72.9Z" fill="#B86A42" />
      <Circle cx="163" cy="77" r="4.6" fill="#B86A42" />
      <Circle cx="188" cy="90" r="3.6" fill="#B86A42" />
      <Path d="M189.6 93.2L213.2 80.3L210.8 75.7L186.4 86.8Z" fill="#B86A42" />
      <Circle cx="188" cy="90" r="3.6" fill="#B86A42" />
      <Circle cx="212" cy="78" r="2.6" fill="#B86A42" />
      <Path d="M213.7 80L220.2 73.4L217.8 70.6L210.3 76Z" fill="#B86A42" />
      <Circle cx="212" cy="78" r="2.6" fill="#B86A42" />
      <Circle cx="219" cy="72" r="1.8" fill="#B86A42" />
      <Path d="M156.2 73.7L154.8 57.8L147.2 58.2L147.8 74.3Z" fill="#B86A42" />
      <Circle cx="152" cy="74" r="4.2" fill="#B86A42" />
      <Circle cx="151" cy="58" r="3.8" fill="#B86A42" />
      <Path d="M138 71Q152 68 165 74L162 90H140Z" fill="#B86A42" />
      <Circle cx="118.5" cy="11" r="4.6" fill="#8A4B2D" />
      <Path
        d="M112 166Q140 150 216 142Q212 170 186 172Q166 186 146 176Q126 182 112 166Z"
        fill="#9A2091"
      />
      <Path
        d="M138 80Q145 77 151 83Q158 78 165 82Q161 98 160 110Q176 130 218 138Q206 160 182 156Q168 174 146 165Q126 176 106 162Q132 142 143 110Q136 94 138 80Z"
        fill="#D42A52"
      />
      <Ellipse
        cx="150"
        cy="51"
        rx="9.5"
        ry="11.5"
        fill="#B86A42"
        transform="rotate(8 150 51)"
      />
      <Path
        d="M141 46Q143 35 155 37Q166 41 161 58Q153 55 151 45Q146 44 141 46Z"
        fill="#182334"
      />
      <Circle cx="159" cy="42" r="4" fill="#FFB627" />
    </Svg>
  );
}
