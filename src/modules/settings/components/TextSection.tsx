import type { ReactNode } from 'react';

import { Card, SectionHeading } from '@/components/ui';

import type { DocumentSection } from '../documents/types';
import { ParagraphList } from './ParagraphList';

export function TextSection({ heading, paragraphs }: DocumentSection): ReactNode {
  return (
    <>
      <SectionHeading title={heading} />
      <Card>
        <ParagraphList paragraphs={paragraphs} />
      </Card>
    </>
  );
}
