name: Hurdle step to straight jump
japaneseName: ケングー跳び
japaneseReading: けんぐーとび
taskGroup: vault-drills
position: 2
stage: elementary-1-2
explanation: >-
  Every vault from a springboard begins with this step. Run a few paces, then leap forward from
  one foot, long and low. While you are in the air, bring your feet together and take your arms
  back. Hit the springy end of the board with both feet at once, a little in front of you. Swing
  your arms up and keep your legs firm. The board throws you upwards, tall and straight, and you
  land on the mat just beyond it.
keyPoints:
  - text: Leap long and low from one foot.
    keyframe: run-up
  - text: Hit the board with two feet, arms behind you.
    keyframe: two-foot contact
  - text: Swing your arms and shoot up tall.
    keyframe: straight jump
  - text: Come down just past the board and stop.
    keyframe: soft landing
feelCues: ['One foot, two feet, up', One loud boom, Bouncy as a ball]
safetyNote: >-
  Have your coach push a mat right up to the board, so that there is no gap to catch your foot.
requiresInstructor: true
quiz:
  - prompt: Which pattern do your feet make?
    options: ['Two feet, then one', 'One foot, then two', 'One foot, then the other']
    correctIndex: 1
    reason: You leap from one foot and bounce from both.
  - prompt: How should the board sound?
    options: [Two taps, 'A long, slow scrape', One boom]
    correctIndex: 2
    reason: A single sound means that your feet arrived together.
  - prompt: Where are your arms as you reach the board?
    options: [Behind your body, Above your head, Folded]
    correctIndex: 0
    reason: From behind, they can swing up and lift you.
  - prompt: Which part of the board do you aim for?
    options: [The low end, The edge on one side, The high end]
    correctIndex: 2
    reason: The raised part has the most spring.
