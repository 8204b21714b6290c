export interface DocumentSection {
  heading: string;
  paragraphs: string[];
}
