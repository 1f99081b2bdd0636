name: Monkey hang
japaneseName: さる
japaneseReading: さる
taskGroup: hanging-drills
position: 1
stage: elementary-1-2
explanation: >-
  Reach up and hold the bar with your hands as wide as your shoulders. Your fingers go over the
  top and your thumbs wrap underneath, making two closed rings. Let your arms go long, then bend
  your knees so that your feet leave the mat. Sway gently forwards and back like a monkey on a
  branch. Your hands are learning to carry all of you, which every other bar skill needs. Put your
  feet down before you let go.
keyPoints:
  - text: Close your fingers and thumbs round the bar.
    keyframe: thumbs round
  - text: Hang on long arms and lift your feet.
    keyframe: feet up
  - text: Sway just a little, forwards and back.
    keyframe: sway forward
  - text: Stand on the mat before your hands open.
    keyframe: feet down
feelCues: ['Tight hands, long arms', A branch in the breeze]
safetyNote: Choose a bar that you can reach from the mat, and stand up as soon as your hands feel tired.
requiresInstructor: false
quiz:
  - prompt: Where are your thumbs in a monkey hang?
    options: [Pointing up in the air, Wrapped round the bar, Beside your fingers]
    correctIndex: 1
    reason: A closed ring is much harder to pull open.
  - prompt: How big is the sway?
    options: [Small and gentle, As high as you can go, Fast and jerky]
    correctIndex: 0
    reason: A little sway lets your hands keep their hold.
  - prompt: Your hands feel tired. What do you do first?
    options: [Let go with one hand, Swing harder, Put your feet down]
    correctIndex: 2
    reason: Once you are standing it is safe to let go.
