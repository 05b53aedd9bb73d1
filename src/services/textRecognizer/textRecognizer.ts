export interface TextRecognizer {}
