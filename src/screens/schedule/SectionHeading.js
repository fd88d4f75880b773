import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';

/** A heading above a group of visits, with `children` at its end. */
export function SectionHeading({ title, style, children }) {
  return (
    <Row isSpaced style={style}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
