name: Round-off
japaneseName: ロンダート
japaneseReading: ろんだーと
taskGroup: handstand-rotations
position: 4
stage: elementary-5-6
preparatorySkillIds: [mat-cartwheel]
explanation: >-
  A round-off starts like a fast cartwheel and ends on two feet, facing the way you came. Run, hop
  and reach forward into a lunge. Put your first hand down sideways, and turn the second one
  further so that its fingers point back. That extra turn twists your body while your legs meet
  above you. Now push the mat away through your shoulders and snap both feet down together. For a
  moment you are flying, and your chest rises as your legs drop.
keyPoints:
  - text: Hop and lunge while you still face forward.
    keyframe: lunge
  - text: Turn your second hand to point back.
    keyframe: second hand
  - text: Join your legs above you and push off.
    keyframe: legs join
  - text: Snap both feet down as your chest comes up.
    keyframe: snap down
  - text: Land facing your starting place.
    keyframe: landing
feelCues: ['Hand, hand, both feet', My legs zip up at the top, Bounce off my hands]
commonMistakes:
  - symptom: Your feet land one after the other.
    correction: Push harder off your front leg so that it catches the other one overhead.
    remedialSkillId: mat-assisted-handstand
  - symptom: You land sideways or off the line.
    correction: Kick over the top first, and turn your second hand further.
    remedialSkillId: mat-cartwheel
safetyNote: Keep spare mat beyond your landing, because your speed can carry you backwards.
requiresInstructor: true
quiz:
  - prompt: Which way do you face when you land?
    options: [Towards your start, Away from your start, To one side]
    correctIndex: 0
    reason: You make half a turn while you are upside down.
  - prompt: When do your legs come together?
    options: [In the lunge, Above your hands, After you have landed]
    correctIndex: 1
    reason: Legs that join at the top can snap down as one.
  - prompt: What does your second hand do?
    options: [Stays in the air, Points straight ahead, Turns to point back]
    correctIndex: 2
    reason: Turning that hand turns your shoulders too.
  - prompt: What happens just before your feet land?
    options: [Your elbows bend, Your hands lift off, Your knees tuck in tight]
    correctIndex: 1
    reason: A quick push gives you a short flight from hands to feet.
  - prompt: How is the landing different from a cartwheel?
    options: [Both feet land at once, You land on your knees, You land much more slowly]
    correctIndex: 0
    reason: A cartwheel lands foot by foot, but a round-off makes one sound.
